import assert from "node:assert/strict";
import { test } from "node:test";
import { searchFieldsOf } from "../../src/Sync/digest.js";
import { matcherOf, searchTextOf, termsOf } from "../../src/Sync/searchTerms.js";

const SALES = {
    accents: ["Cafe.Creme+shop@example.com", "Café Crème", "123456789"],
    letters: ["second@example.org", "Straße Łódź Øl Işık", "200000001"],
    marks: ["o'clock@example.com", "Half-Past O’Clock", "200000002"],
    short: ["art@example.com", null, "200000003"],
    longer: ["smart@example.com.au", "Organ Tuner", "200000004"],
    scripts: ["six@example.com", "ΟΔΌΣ Покупатель 購入者 مُشتَرٍ", null],
};

const found = (text, isWholeAddress) => {
    const isMatch = matcherOf(termsOf({ text, isWholeAddress }));
    return Object.entries(SALES)
        .filter(([, [email, name, orderId]]) =>
            isMatch(searchTextOf(searchFieldsOf({ buyer: { email, name }, orderId }))),
        )
        .map(([key]) => key);
};

for (const [kind, textsBySale] of Object.entries({
    "any letter case, with accents or none": {
        accents: ["CRÈME", "cre\u0300me", "creme", "ＣＲＥＭＥ"],
        letters: ["strasse lodz", "STRAẞE", "ISIK øl", "İşik"],
        longer: ["órgan"],
        scripts: ["οδος", "ΟΔΟΣ", "покупатель", "購入", "مشتر"],
    },
    "words in any order, with stray spaces and punctuation": {
        accents: ["  crème,café ", "(creme).", "cafe\u00a0creme\n", "\u202acreme\u202c", "+shop"],
        letters: ["example.org", "second @example.org"],
        marks: ["oclock", "O'Clock", "o’clock half past", "half-past"],
        longer: ["organ-tuner", "Tuner; Organ?", "organ - tuner"],
    },
    "an address from a mail program": {
        accents: [
            '"Another, Name" <cafe.creme+shop@example.com>',
            "mailto:Cafe.Creme+shop@example.com?subject=Refund",
            "cafe.creme+shop@example.com (Someone Else)",
            "From: Someone [mailto:cafe.creme+shop@example.com]",
            "'cafe.creme+shop@example.com'.",
        ],
        marks: ["<o'clock@example.com>,"],
    },
    "an order number": {
        accents: ["123456789", "#123456789", "Order ID: 123456789", "123-456-789", "34567"],
    },
})) {
    test(`search takes ${kind}`, () => {
        for (const [sale, texts] of Object.entries(textsBySale)) {
            for (const text of texts) assert.deepEqual(found(text), [sale], text);
        }
    });
}

test("every word must match, and a missing name or order number is no word", () => {
    for (const text of ["creme tuner", "null", "undefined"]) assert.deepEqual(found(text), []);
});

test("spaces and punctuation alone are no search", () => {
    for (const text of ["", "  ", " ., <> ", "(*)[\\"]) assert.equal(termsOf({ text }), null);
});

test("a buyer's purchases are those of their whole address, in any letter case", () => {
    assert.deepEqual(found("art@example.com"), ["short", "longer"]);
    assert.deepEqual(found("Art@Example.com", true), ["short"]);
    for (const other of ["smart@example.com", "oclock@example.com"]) {
        assert.deepEqual(found(other, true), []);
    }
});
