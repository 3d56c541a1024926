import type { Phrases } from '@sunday-school/core';

export const importPhrases = {
  added_one: ['{{count}} person added', '{{count}} pessoa adicionada'],
  added_other: ['{{count}} people added', '{{count}} pessoas adicionadas'],
  chooseFile: ['Choose a file', 'Escolher arquivo'],
  dateOrder: ['Which way are the dates written?', 'Como as datas estão escritas?'],
  dmy: ['Day first (31/12/2015)', 'Dia primeiro (31/12/2015)'],
  existing: ['Already here', 'Já cadastradas'],
  export: ['Export', 'Exportar'],
  ignored: ['Columns that are not read: {{names}}', 'Colunas que não são lidas: {{names}}'],
  intro: [
    'Use a CSV or Excel (XLSX) file with a column of names. Birth date, phone and class columns are read too. You see a preview before anything is stored.',
    'Use um arquivo CSV ou Excel (XLSX) com uma coluna de nomes. Colunas de nascimento, telefone e classe também são lidas. Você verá uma prévia antes de gravar.',
  ],
  justNames: ['Each line is just a name', 'Cada linha é só um nome'],
  line: ['Line {{line}}', 'Linha {{line}}'],
  mdy: ['Month first (12/31/2015)', 'Mês primeiro (12/31/2015)'],
  new: ['New', 'Novas'],
  newClasses: ['Classes that will be created: {{names}}', 'Classes que serão criadas: {{names}}'],
  noRows: ['No rows of this kind', 'Nenhuma linha deste tipo'],
  nothingStored: ['Nothing is stored yet', 'Nada foi gravado ainda'],
  open: ['Import', 'Importar'],
  orPaste: ['Or paste', 'Ou cole'],
  pasted: ['Rows from a spreadsheet', 'Linhas de uma planilha'],
  pastedHint: [
    'Include the header row, such as Name, Birth date, Phone, Class.',
    'Inclua a linha de títulos, como Nome, Data de nascimento, Telefone, Classe.',
  ],
  preview: ['Preview', 'Prévia'],
  problem: ['Problems', 'Problemas'],
  startOver: ['Start over', 'Recomeçar'],
  store: ['Import', 'Importar'],
  storeWithout_one: [
    'Import without the {{count}} problem row',
    'Importar sem {{count}} linha com problema',
  ],
  storeWithout_other: [
    'Import without the {{count}} problem rows',
    'Importar sem as {{count}} linhas com problema',
  ],
  title: ['Import people', 'Importar pessoas'],
} as const satisfies Phrases;
