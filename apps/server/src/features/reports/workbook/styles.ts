import { escapeXml, NAMESPACES, XML_DECLARATION } from './xml';

const LEFT_ALIGNMENT_XML = '<alignment horizontal="left"/>';

/** Number format 9 is the built-in `0%`. Custom formats start at 164. */
const CELL_FORMATS = {
  default: '<xf/>',
  heading: '<xf fontId="1" fillId="2" applyFont="1" applyFill="1"/>',
  date: '<xf numFmtId="164" applyNumberFormat="1"/>',
  dateTime: '<xf numFmtId="165" applyNumberFormat="1"/>',
  leftAligned: `<xf applyAlignment="1">${LEFT_ALIGNMENT_XML}</xf>`,
  percent: `<xf numFmtId="9" applyNumberFormat="1" applyAlignment="1">${LEFT_ALIGNMENT_XML}</xf>`,
};

export type StyleName = keyof typeof CELL_FORMATS;

/** A cell refers to its style by the index in this list. */
export const STYLE_NAMES = Object.keys(CELL_FORMATS) as StyleName[];

/** Excel reserves the first two fills. */
export function buildStylesXml(dateFormat: string): string {
  return `${XML_DECLARATION}
    <styleSheet xmlns="${NAMESPACES.spreadsheet}">
      <numFmts count="2">
        <numFmt numFmtId="164" formatCode="${escapeXml(dateFormat)}"/>
        <numFmt numFmtId="165" formatCode="${escapeXml(dateFormat)} hh:mm"/>
      </numFmts>
      <fonts count="2">
        <font><sz val="12"/><name val="Calibri"/></font>
        <font><b/><sz val="12"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
      </fonts>
      <fills count="3">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
        <fill><patternFill patternType="solid"><fgColor rgb="FF0D3134"/></patternFill></fill>
      </fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="${STYLE_NAMES.length}">${Object.values(CELL_FORMATS).join('')}</cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`;
}
