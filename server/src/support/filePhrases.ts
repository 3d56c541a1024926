import type { Phrases } from '@sunday-school/core';

export const filePhrases = {
  name: ['Name', 'Nome'],
  birthDate: ['Birth date', 'Data de nascimento'],
  phone: ['Phone', 'Telefone'],
  classes: ['Classes', 'Classes'],
  archived: ['Archived', 'Arquivado'],
  yes: ['yes', 'sim'],
  noName: ['The name is missing', 'Falta o nome'],
  badCell: ['{{column}} "{{value}}": {{problem}}', '{{column}} "{{value}}": {{problem}}'],
  badDate: [
    '"{{value}}" is not a birth date. Write it as 2015-11-02.',
    '"{{value}}" não é uma data de nascimento. Escreva como 2015-11-02.',
  ],
  noYear: [
    'The birth date "{{value}}" has no known year, so it is left out',
    'A data "{{value}}" não tem ano conhecido, por isso fica de fora',
  ],
  shortYear: [
    'The year of "{{value}}" is read as {{year}}',
    'O ano de "{{value}}" foi lido como {{year}}',
  ],
  roundedPhone: [
    'A spreadsheet rounded the phone "{{value}}", so it is left out',
    'Uma planilha arredondou o telefone "{{value}}", por isso ele fica de fora',
  ],
  extraCells: [
    'The row has more cells than the header. Put quotation marks around a cell that holds the separator.',
    'A linha tem mais células que o cabeçalho. Ponha entre aspas a célula que contém o separador.',
  ],
} as const satisfies Phrases;
