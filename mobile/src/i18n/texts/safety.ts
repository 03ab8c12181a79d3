import { defineTexts } from '../defineTexts';

export const safetyTexts = defineTexts(
  {
    report: 'Report',
    reportTitle: {
      tree: 'Report this tree',
      walk: 'Report this walk',
      message: 'Report this message',
    },
    reportEffect: {
      tree: 'It leaves your map, and a moderator reviews it. What is the problem?',
      walk: 'You leave the walk and stop seeing it, and a moderator reviews it. What is the problem?',
      message: 'You stop seeing it, and a moderator reviews it. What is the problem?',
    },
    reasons: {
      wrong: 'Wrong information',
      abuse: 'Abuse or harassment',
      unsafe: 'Unsafe',
      other: 'Something else',
    },
    reported: 'Thanks. A moderator will review it.',
    block: 'Block',
    blockOrganiser: 'Block the organiser',
    blockTitle: 'Block {{nickname}}?',
    blockEffect:
      "You stop seeing their trees, messages and position. Neither of you stays in a walk that the other organises. They aren't told.",
    blocked: 'Blocked. You can undo this in Settings.',
    unblock: 'Unblock',
    blockedUsers: 'Blocked walkers',
    noBlocks: "You haven't blocked anyone",
    noBlocksHint: 'To block someone, tap their message or their avatar in a walk.',
  },
  {
    report: 'Denunciar',
    reportTitle: {
      tree: 'Denunciar esta árvore',
      walk: 'Denunciar este passeio',
      message: 'Denunciar esta mensagem',
    },
    reportEffect: {
      tree: 'Ela sai do seu mapa e a moderação avalia. Qual é o problema?',
      walk: 'Você sai do passeio e deixa de vê-lo, e a moderação avalia. Qual é o problema?',
      message: 'Você deixa de vê-la e a moderação avalia. Qual é o problema?',
    },
    reasons: {
      wrong: 'Informação errada',
      abuse: 'Abuso ou assédio',
      unsafe: 'Perigo',
      other: 'Outro motivo',
    },
    reported: 'Agradecemos. A moderação vai avaliar.',
    block: 'Bloquear',
    blockOrganiser: 'Bloquear quem organiza',
    blockTitle: 'Bloquear {{nickname}}?',
    blockEffect:
      'Você deixa de ver as árvores, as mensagens e a posição dessa pessoa. Um não fica em passeio que o outro organiza. Ela não é avisada.',
    blocked: 'Pessoa bloqueada. Dá para desfazer nos Ajustes.',
    unblock: 'Desbloquear',
    blockedUsers: 'Pessoas bloqueadas',
    noBlocks: 'Você não bloqueou ninguém',
    noBlocksHint: 'Para bloquear alguém, toque na mensagem ou no avatar da pessoa em um passeio.',
  },
);
