import { defineTexts } from '../defineTexts';

export const guidanceTexts = defineTexts(
  {
    title: 'Harvesting guidance',
    link: 'How to harvest with care',
    summary:
      'Pick a little, by hand, without breaking branches. Leave fruit for others and for birds, and wash it before eating.',
    privateLand: {
      title: 'Private land is for looking only',
      text: 'Ask the owner before you pick anything.',
    },
    publicLand: {
      title: 'Pick a little, by hand',
      text: 'On sidewalks and squares, take only what you can reach, without breaking branches.',
    },
    leaveFruit: { title: 'Leave some behind', text: 'Leave fruit for others and for birds.' },
    wash: { title: 'Wash fruit before eating', text: 'City fruit gathers dust and soot.' },
    identify: {
      title: 'Be sure what it is',
      text: 'Anyone can mark a tree, and marks can be wrong. Eat only fruit that you recognise.',
    },
  },
  {
    title: 'Guia de colheita',
    link: 'Colha com cuidado',
    summary:
      'Colha pouco, com a mão, sem quebrar galhos. Deixe frutas para os outros e para os pássaros, e lave antes de comer.',
    privateLand: {
      title: 'Terreno particular é só para olhar',
      text: 'Peça ao dono antes de colher qualquer coisa.',
    },
    publicLand: {
      title: 'Colha pouco, com a mão',
      text: 'Em calçadas e praças, pegue só o que alcançar, sem quebrar galhos.',
    },
    leaveFruit: {
      title: 'Deixe um pouco no pé',
      text: 'Deixe frutas para os outros e para os pássaros.',
    },
    wash: { title: 'Lave antes de comer', text: 'Fruta de cidade junta poeira e fuligem.' },
    identify: {
      title: 'Tenha certeza do que é',
      text: 'Qualquer pessoa marca árvores, e pode errar. Só coma frutas que você reconhece.',
    },
  },
);
