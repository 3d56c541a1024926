import type { Random } from './random';

const words = (text: string): string[] => text.trim().split(/\s+/);

const FIRST = words(`Maria Ana João José Pedro Lucas Sarah David Grace Daniel Samuel Ruth Gabriel
  Esther Paulo Mateus Rebeca Thiago Júlia Beatriz Michael Mary John Hannah Joshua Naomi Caleb Lydia
  André Antônio Bruna Camila Carlos Cecília Clara Débora Eduardo Elias Emily Enzo Felipe Fernanda
  Francisco Giovanna Guilherme Heitor Helena Henrique Isaac Isabela James Joana Jonas Larissa Laura
  Letícia Lívia Luís Luana Marcos Mariana Marta Miguel Miriam Moisés Nathan Nicolas Olivia Patrícia
  Priscila Rafael Raquel Renata Ricardo Roberto Sebastião Simão Sofia Sônia Stephen Talita Teresa
  Thomas Timothy Valentina Vinícius Vitória William Yasmin Zoe Abigail Adaeze Amara Binh Chidi Chloe
  Emeka Ethan Faith Ingrid Jin Kwame Linh Malik Mei Nkechi Noah Oluwaseun Priya Rosa Sven Tariq Wanjiru`);

const LAST = words(`Silva Santos Oliveira Souza Lima Pereira Ferreira Costa Rodrigues Almeida Smith
  Johnson Williams Brown Nascimento Alves Carvalho Araújo Ribeiro Gomes Martins Barbosa Rocha Dias
  Conceição Gonçalves Moreira Mendes Nunes Cardoso Teixeira Correia Cavalcanti Monteiro Freitas Pinto
  Vieira Batista Moraes Azevedo Campos Rezende Queiroz Magalhães Guimarães Brandão Assunção Simões
  Jones Miller Davis Wilson Taylor Anderson Thompson Clark Walker Wright Robinson Hughes Bennett
  O'Brien MacDonald Müller Schmidt Jensen Berg Kowalski Novak García Hernández Martínez López Pérez
  Okafor Adeyemi Mensah Kamau Diallo Banda Nguyen Tran Kim Park Chen Wang Tanaka Patel Thomas Haddad`);

const PARTICLES = ['da', 'de', 'dos'];

/** Early entries come up far more often, as common names do. */
const common = (random: Random, names: string[]): string =>
  names[Math.floor(random.next() ** 1.6 * names.length)] ?? '';

/** A made-up name of two to five words. */
export function sampleName(random: Random): string {
  return [
    common(random, FIRST),
    random.chance(0.35) && common(random, FIRST),
    random.chance(0.45) && common(random, LAST),
    random.chance(0.2) && random.pick(PARTICLES),
    common(random, LAST),
  ]
    .filter((word, index, all) => word && all.indexOf(word) === index)
    .join(' ');
}

const RESPELLINGS = [
  ['z', 's'],
  ['s', 'z'],
  ['th', 't'],
  ['ph', 'f'],
  ['ll', 'l'],
  ['i', 'y'],
  ['ç', 'ss'],
  ['nn', 'n'],
] as const;

function typo(word: string, random: Random): string {
  const at = 1 + random.below(Math.max(1, word.length - 2));
  const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
  const stray = random.pick([...'aeioursnmlt']);
  return random.pick([
    before + after,
    before + stray + after,
    before + letter + stray + after,
    before + after.charAt(0) + letter + after.slice(1),
  ]);
}

/** A stored name as its owner might type it at sign-up. Several changes can fall on one name. */
export function asTyped(name: string, random: Random): string {
  let parts = words(name);
  const inner = (): number => 1 + random.below(parts.length - 2);
  if (random.chance(0.5)) parts = parts.filter((part) => !PARTICLES.includes(part));
  if (parts.length > 2 && random.chance(0.3)) parts = parts.toSpliced(inner(), 1);
  if (parts.length > 2 && random.chance(0.15)) {
    const at = inner();
    parts = parts.with(at, `${parts[at]?.charAt(0)}.`);
  }
  if (random.chance(0.05)) parts = parts.toSpliced(1, 0, common(random, FIRST));
  const at = random.below(parts.length);
  if (random.chance(0.2)) parts = parts.with(at, typo(parts[at] ?? '', random));
  if (random.chance(0.1)) parts = [`${parts.at(-1)},`, ...parts.slice(0, -1)];
  let typed = parts.join(' ');
  if (random.chance(0.12)) {
    const [from, to] = random.pick(RESPELLINGS);
    typed = typed.replace(from, to);
  }
  if (random.chance(0.6)) typed = typed.normalize('NFD').replace(/\p{M}/gu, '');
  return random.pick([typed, typed, typed.toLowerCase(), typed.toUpperCase()]);
}

/** What some of the first names above are shortened to. Model-labelled, apart from the app's table. */
const CALLED = new Map(
  `Ana Aninha, João Joãozinho, José Zé Zeca, Pedro Pedrinho, Sarah Sally, David Dave, Grace Gracie,
  Daniel Dan Danny, Samuel Sam, Ruth Ruthie, Gabriel Biel Gabe, Paulo Paulinho, Rebeca Beca,
  Júlia Ju Juju, Beatriz Bia, Michael Mike, Mary Molly, John Jack Johnny, Joshua Josh, Caleb Cal,
  Antônio Toninho Tonho, Camila Mila, Carlos Carlinhos, Cecília Ceci, Eduardo Edu Dudu, Felipe Lipe,
  Fernanda Nanda, Francisco Chico, Giovanna Gi, Guilherme Gui, Helena Lena, Isabela Bela Isa,
  James Jim, Larissa Lari, Luana Lua, Mariana Mari, Nathan Nate, Nicolas Nick, Patrícia Paty,
  Priscila Pri, Rafael Rafa, Roberto Beto, Sebastião Tião, Stephen Steve, Thomas Tom, Timothy Tim,
  Vinícius Vini, William Bill Will, Abigail Abby, Oluwaseun Seun, Wanjiru Shiru`
    .split(',')
    .map((entry) => [words(entry)[0], words(entry).slice(1)]),
);

/** The name with a familiar first name, where it has one. */
export function familiarly(name: string, random: Random): string {
  const [first, ...rest] = words(name);
  const forms = CALLED.get(first);
  return forms ? [random.pick(forms), ...rest].join(' ') : name;
}

/** Another first name with the same family names. */
export function siblingOf(name: string, random: Random): string {
  const [first, ...rest] = words(name);
  const family = rest.filter((word, at) => at === rest.length - 1 || !FIRST.includes(word));
  const others = FIRST.filter((one) => one !== first);
  return [common(random, others), ...family].join(' ');
}

/** The name after a wedding, with a surname added or in the place of the last. */
export function married(name: string, how: 'added' | 'replaced', random: Random): string {
  return [...words(name).slice(0, how === 'added' ? undefined : -1), common(random, LAST)].join(
    ' ',
  );
}
