import { wordSet } from './words';

/** These stand before the street's name: "Rua Augusta". */
export const LEADING_STREET_WORDS = wordSet(`
  rua r avenida av avda alameda al travessa trav tv praca pca pc estrada estr rodovia rod largo lgo
  viela beco ladeira viaduto`);

/** These stand after it: "Baker Street". */
export const TRAILING_STREET_WORDS = wordSet(`
  street st avenue ave road rd boulevard blvd lane ln square sq highway hwy terrace crescent parkway alley`);

/** Street words only in "12 Elm Drive"; anywhere else they are ordinary words. */
export const AMBIGUOUS_STREET_WORDS = wordSet('drive dr way place pl court ct');

/** A full stop after these does not end the sentence. */
export const ABBREVIATIONS = wordSet(`
  av avda al trav tv pca pc estr rod lgo st ave rd blvd ln sq hwy no nr nro num
  dr dra prof profa eng cel gen gal mal brig cap ten sen dep pres gov min cons des pe sta sto sr sra visc`);

/** What may stand between a street's name and its number. */
export const NUMBER_MARKS = wordSet('n no nr nro num numero number # ° altura casa');

/** No street is named with these, so they show that a sentence is going on. */
export const SENTENCE_WORDS = wordSet(`
  tem tinha ha havia sao eram esta estao estou estamos ta to tamo fica ficam vai vou vamos somos
  achei vi contei colhi peguei chego chega chegamos saimos faltam deu dao
  as ate em com por pra para pelo pela que mas ou ja so mais umas uns cerca quase daqui aqui ali
  na nas nos nessa nesta essa dessa naquela outra mesma depois antes desde entre perto
  dia hoje amanha sabado domingo parada linha onibus saida
  has have had is are was were be found saw got see meet take takes need cross crossing
  at in on by for with from into onto near about around after before until till past along across
  down up off over behind opposite per and or but so then only just
  the this that these those my your our their every each same next other an we i you they there it
  today tomorrow saturday sunday stop bus line exit`);

/** "São" is a verb in "são 3", and a saint in "Rua São Bento". */
export const SAINT = 'sao';

/** A number before one of these counts or measures something. */
export const COUNTED_WORDS = wordSet(`
  min mins minuto minutos minute minutes h hs hr hrs hora horas hour hours am pm
  m km metros metres meters mile miles passos steps quadra quadras quarteirao quarteiroes block blocks
  kg kilo kilos quilo quilos reais % graus degrees vez vezes times
  pe pes arvore arvores tree trees fruta frutas fruit fruits pessoa pessoas person people
  parada paradas stop stops vaga vagas seat seats sacola sacolas bag bags
  mangas mangoes goiabas guavas pitangas amoras mulberries jabuticabas acerolas abacates avocados
  of more ripe big small ja`);

/** A number after one of these is an hour, a date or a count. */
export const BEFORE_A_QUANTITY = wordSet('as das ate dia somos faltam parada stop $');
