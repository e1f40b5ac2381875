// Letters that Unicode does not take apart into a base and an accent.
const PLAIN = {ł: "l", ß: "ss", ς: "σ", đ: "d", ø: "o", "’": "'", ʼ: "'"};

/** The form in which users' text is compared: no case, accents or extra spaces. */
export function fold(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[łßςđø’ʼ]/g, (letter) => PLAIN[letter])
    .replace(/\s+/g, " ")
    .trim();
}
