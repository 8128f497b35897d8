/** Sales held oldest first, and paged newest first as Gumroad pages them. */
export class SaleIndex {
    sales = [];

    #countWhile(isBefore) {
        let low = 0;
        let high = this.sales.length;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (isBefore(this.sales[middle])) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    add(sale) {
        const place = this.#countWhile(
            other => (other.at - sale.at || other.rowId - sale.rowId) < 0,
        );
        this.sales.splice(place, 0, sale);
    }

    /** `from` is included and `until` is not. `last` is the row that ended the page before. */
    page({ from = -Infinity, until = Infinity, last, size }) {
        const found = [];
        const end = this.#countWhile(sale => sale.at < until && (!last || sale.at <= last.at));
        for (let place = end - 1; place >= 0 && found.length <= size; place--) {
            const sale = this.sales[place];
            if (sale.at < from) break;
            // Gumroad compares ids apart from times, and so can skip a row at a page's edge.
            if (!last || sale.rowId < last.rowId) found.push(sale);
        }
        return { sales: found.slice(0, size), hasMore: found.length > size };
    }
}
