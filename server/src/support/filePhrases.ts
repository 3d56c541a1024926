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
  leftOut: [
    '{{column}} "{{value}}" is left out: {{problem}}',
    '{{column}} "{{value}}" fica de fora: {{problem}}',
  ],
  badDate: [
    '"{{value}}" is not a birth date, so it is left out. Write it as 2015-11-02.',
    '"{{value}}" não é uma data de nascimento, por isso fica de fora. Escreva como 2015-11-02.',
  ],
  futureDate: [
    'The birth date "{{value}}" is in the future, so it is left out',
    'A data de nascimento "{{value}}" está no futuro, por isso fica de fora',
  ],
  yearOnly: [
    'The birth date "{{value}}" is only a year, so it is left out',
    'A data de nascimento "{{value}}" tem só o ano, por isso fica de fora',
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
  badPhone: [
    '"{{value}}" is not a phone number, so it is left out',
    '"{{value}}" não é um telefone, por isso fica de fora',
  ],
  firstPhone: [
    'Of the phones "{{value}}", the first is kept',
    'Dos telefones "{{value}}", fica o primeiro',
  ],
  oddName: [
    'The name seems to hold more than one name, or a phone, a date or an e-mail',
    'O nome parece conter mais de um nome, ou um telefone, uma data ou um e-mail',
  ],
  markedGone: [
    'Marked as no longer attending ({{value}})',
    'Consta que não frequenta mais ({{value}})',
  ],
  unclearStatus: [
    '"{{value}}" does not say whether this person still attends, so they are read as active',
    '"{{value}}" não diz se a pessoa ainda frequenta, por isso ela é lida como ativa',
  ],
  askNames: [
    'No column of names was found. Say which column holds them.',
    'Nenhuma coluna de nomes foi encontrada. Diga em qual coluna eles estão.',
  ],
  askGuessed: [
    'The columns are guessed from their values. Check what each holds.',
    'As colunas foram deduzidas pelos valores. Confira o que cada uma contém.',
  ],
  askRivals: [
    '"{{taken}}" is read, and "{{other}}" is not. Is that the right one?',
    '"{{taken}}" é lida, e "{{other}}" não. É a coluna certa?',
  ],
  askColumn: ['Check what "{{header}}" holds.', 'Confira o que "{{header}}" contém.'],
  askPerson: [
    'Line {{line}}, "{{text}}", is read as a person. Is it a header or a heading instead?',
    'A linha {{line}}, "{{text}}", é lida como pessoa. Seria um cabeçalho ou um título?',
  ],
  askNotPerson: [
    'Line {{line}}, "{{text}}", is not read as a person. Is that right?',
    'A linha {{line}}, "{{text}}", não é lida como pessoa. Está certo?',
  ],
  askSecondHeader: [
    'Line {{line}} is a second, different header. The rows below it are read under the first.',
    'A linha {{line}} é um segundo cabeçalho, diferente. As linhas abaixo dela são lidas pelo primeiro.',
  ],
} as const satisfies Phrases;
