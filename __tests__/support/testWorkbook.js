import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

/** The bytes of a workbook with one worksheet, from the XML of its rows. */
export const buildWorkbook = (rowsXml, sharedStrings = []) =>
  zipSync({
    'xl/workbook.xml': strToU8(
      '<workbook><sheets><sheet name="Visits" sheetId="1" r:id="rId1"/></sheets></workbook>',
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_TYPE}" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/sharedStrings.xml': strToU8(
      `<sst>${sharedStrings.map(text => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ),
  });

/** As buildWorkbook, for rows of at most 26 texts, each stored as a shared string. */
export const buildTextWorkbook = rows => {
  const texts = [];
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((text, columnIndex) => {
      const address = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      texts.push(text);
      return `<c r="${address}" t="s"><v>${texts.length - 1}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return buildWorkbook(rowsXml.join(''), texts);
};
