// Accents, Hebrew and Arabic vowel marks, apostrophes, and the unseen characters that come with pasted text.
const IGNORED =
    /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|['`‘’ʼ\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS = {
    ß: "ss",
    æ: "ae",
    œ: "oe",
    ø: "o",
    ł: "l",
    đ: "d",
    ð: "d",
    þ: "th",
    ħ: "h",
    ı: "i",
    ς: "σ",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
const NEEDS_FOLDING = /[^\t -~]|['`]/;

const BETWEEN_WORDS = /[\s,;:!?"“”„«»‹›<>()[\]{}|/\\*#&、。「」،•]+/;
// These stand inside addresses, names and numbers.
const JOINERS = /[-._+‐–—]+/g;
const JOINERS_AT_ENDS = new RegExp(`^${JOINERS.source}|${JOINERS.source}$`, "g");
const WHOLE_ADDRESS = /.@.+\../;
const ORDER_LABEL = /^\W*order\W*(id|no|number)?[\s#:.]+(?=\d)/;

/** Lower case, with no accents. */
const fold = text =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED, "")
        .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter]);

/** A sale's search fields in lower case, for its whole address, and then folded if that makes a difference. */
export const searchTextOf = fields => {
    const text = fields.toLowerCase();
    return NEEDS_FOLDING.test(text) ? `${text}\t${fold(text)}` : text;
};

const wordsIn = text => {
    const words = fold(text)
        .replace(ORDER_LABEL, "")
        .split(BETWEEN_WORDS)
        .map(word => word.replace(JOINERS_AT_ENDS, ""))
        .filter(Boolean);
    // A mail program puts a name beside an address, and it need not be the name that Gumroad has.
    const address = words.find(word => WHOLE_ADDRESS.test(word));
    return address ? [address] : words;
};

/** What to look for: one buyer's whole `{ address }`, or `{ words }` that must all occur. Null if there is nothing. */
export const termsOf = ({ text, isWholeAddress }) => {
    if (isWholeAddress) return { address: text.toLowerCase() };
    const words = wordsIn(text);
    return words.length > 0 ? { words } : null;
};

/** "mary-jane" also finds "mary jane" and "maryjane". An address has only its own spelling. */
const spellingsOf = word =>
    word.includes("@")
        ? [word]
        : [...new Set([word, word.replace(JOINERS, " "), word.replace(JOINERS, "")])];

const either = (first, second) => text => first(text) || second(text);

const both = (first, second) => text => first(text) && second(text);

const containing = part => text => text.includes(part);

/** Makes the test of whether a sale's search text matches. */
export const matcherOf = ({ address, words }) => {
    if (words) {
        return words.map(word => spellingsOf(word).map(containing).reduce(either)).reduce(both);
    }
    const start = `${address}\t`;
    return text => text.startsWith(start);
};
