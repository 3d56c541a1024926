import type { RefusalTable } from './table';

export const peopleFileRefusals = {
  file_unreadable: [
    400,
    'This file could not be read. Save it as CSV or XLSX, without a password.',
    'Não foi possível ler este arquivo. Salve como CSV ou XLSX, sem senha.',
  ],
  file_open_quote: [
    400,
    'Line {{line}} has a quotation mark that is not closed',
    'A linha {{line}} tem aspas que não foram fechadas',
  ],
  file_long_row: [
    413,
    'Line {{line}} is far too long. It may have a quotation mark that is not closed.',
    'A linha {{line}} é longa demais. Talvez tenha aspas que não foram fechadas.',
  ],
  file_long_cell: [
    413,
    'Line {{line}} has a cell of more than {{limit}} characters in column {{column}}',
    'A linha {{line}} tem uma célula com mais de {{limit}} caracteres na coluna {{column}}',
  ],
  file_unpacks_too_large: [
    413,
    'This workbook is larger than {{megabytes}} MB once unpacked',
    'Esta planilha passa de {{megabytes}} MB depois de descompactada',
  ],
  files_waiting: [
    429,
    'Other files of this school are still being read. Try again in a moment.',
    'Outros arquivos desta escola ainda estão sendo lidos. Tente de novo daqui a pouco.',
  ],
  file_too_demanding: [
    413,
    'This file takes too much time or memory to read. Save the list alone as CSV, or split it.',
    'Ler este arquivo exige tempo ou memória demais. Salve só a lista como CSV, ou divida o arquivo.',
  ],
  file_too_many_rows: [
    413,
    'A file can have at most {{rows}} rows and {{columns}} columns',
    'Um arquivo pode ter no máximo {{rows}} linhas e {{columns}} colunas',
  ],
} as const satisfies RefusalTable;
