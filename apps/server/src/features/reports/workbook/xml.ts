export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

export const NAMESPACES = {
  spreadsheet: 'http://schemas.openxmlformats.org/spreadsheetml/2006/main',
  contentTypes: 'http://schemas.openxmlformats.org/package/2006/content-types',
  relationships: 'http://schemas.openxmlformats.org/package/2006/relationships',
  relationshipTypes: 'http://schemas.openxmlformats.org/officeDocument/2006/relationships',
};

/** The characters that XML forbids, and an underscore that would be read as the start of an escape. */
const UNWRITABLE_PATTERN = /(?![\t\n\r])[\p{Cc}\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/gu;

/** SpreadsheetML writes such a character as `_xHHHH_`. */
function encodeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

export function escapeXml(text: string): string {
  return text
    .replace(UNWRITABLE_PATTERN, encodeCharacter)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}
