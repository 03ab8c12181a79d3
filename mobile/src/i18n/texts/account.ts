import { defineTexts } from '../defineTexts';

export const accountTexts = defineTexts(
  {
    avatar: {
      setupTitle: 'Make your walker',
      edit: 'Edit avatar',
      start: 'Start walking',
      nickname: 'Nickname',
      nicknameHint: 'Others see it on group walks.',
      parts: { body: 'Body', hat: 'Hat', shirt: 'Shirt', colour: 'Colour' },
      colours: {
        coral: 'Coral',
        amber: 'Amber',
        green: 'Green',
        teal: 'Teal',
        blue: 'Blue',
        purple: 'Purple',
        pink: 'Pink',
        slate: 'Slate',
      },
    },
    profile: {
      sections: { trees: 'My trees', going: 'My walks', past: 'Past walks' },
      noTrees: 'No trees marked yet',
      noTreesHint: 'Seen fruit growing on your street? Put it on the map.',
    },
    settings: {
      title: 'Settings',
      showInCount: 'Walker count',
      showInCountHint:
        'Be counted, and see how many walkers are in the area. Nobody sees where you are.',
      walkEmails: 'Walk e-mails',
      walkEmailsHint: 'A reminder 3 hours before, and news of a changed or cancelled walk.',
      language: 'Language',
      languages: { device: 'Automatic', en: 'English', 'pt-BR': 'Português' },
      credits: 'Map credits',
      creditsText:
        'Map data © OpenStreetMap contributors, under the Open Database License. City names from GeoNames.',
      privacy: 'Privacy',
      privacyText:
        'Frutear shows no ads and does not sell data. It reads your location only when you tap GPS, confirm a tree or turn on Walk together. Nobody sees your e-mail or who marked a tree.',
      account: 'Account',
      signOut: 'Sign out',
      signOutEffect: 'Your drafts and unsent messages are erased from this device.',
      signOutEverywhere: 'Sign out everywhere',
      signOutEverywhereEffect:
        'You are signed out on every device, and drafts and unsent messages are erased.',
      deleteAccount: 'Delete account',
      deletion: {
        irreversible: "This can't be undone.",
        removed: 'Your e-mail, nickname, avatar, photos and messages are removed.',
        walks: 'Upcoming walks that you organise are cancelled.',
        trees: 'The trees that you marked stay on the map, without an author.',
        prompt: 'Type DELETE to confirm',
        submit: 'Delete my account',
      },
    },
  },
  {
    avatar: {
      setupTitle: 'Crie seu avatar',
      edit: 'Editar avatar',
      start: 'Começar a caminhar',
      nickname: 'Apelido',
      nicknameHint: 'Aparece nos passeios em grupo.',
      parts: { body: 'Corpo', hat: 'Chapéu', shirt: 'Roupa', colour: 'Cor' },
      colours: {
        coral: 'Coral',
        amber: 'Âmbar',
        green: 'Verde',
        teal: 'Turquesa',
        blue: 'Azul',
        purple: 'Roxo',
        pink: 'Rosa',
        slate: 'Cinza',
      },
    },
    profile: {
      sections: { trees: 'Árvores', going: 'Passeios', past: 'Anteriores' },
      noTrees: 'Nenhuma árvore marcada',
      noTreesHint: 'Viu fruta crescendo na sua rua? Coloque no mapa.',
    },
    settings: {
      title: 'Ajustes',
      showInCount: 'Contagem de caminhantes',
      showInCountHint:
        'Entre na contagem e veja quantas pessoas há na região. Ninguém vê onde você está.',
      walkEmails: 'E-mails de passeios',
      walkEmailsHint: 'Um lembrete 3 horas antes e avisos de mudança ou cancelamento.',
      language: 'Idioma',
      languages: { device: 'Automático', en: 'English', 'pt-BR': 'Português' },
      credits: 'Créditos do mapa',
      creditsText:
        'Dados do mapa © colaboradores do OpenStreetMap, sob a Open Database License. Nomes de cidades do GeoNames.',
      privacy: 'Privacidade',
      privacyText:
        'O Frutear não mostra anúncios nem vende dados. Sua localização só é lida quando você toca em GPS, confirma uma árvore ou liga o Caminhar juntos. Ninguém vê seu e-mail nem quem marcou uma árvore.',
      account: 'Conta',
      signOut: 'Sair',
      signOutEffect: 'Seus rascunhos e mensagens não enviadas são apagados deste aparelho.',
      signOutEverywhere: 'Sair de todos os aparelhos',
      signOutEverywhereEffect:
        'Você sai de todos os aparelhos, e rascunhos e mensagens não enviadas são apagados.',
      deleteAccount: 'Excluir conta',
      deletion: {
        irreversible: 'Não dá para desfazer.',
        removed: 'Seu e-mail, apelido, avatar, fotos e mensagens são removidos.',
        walks: 'Os próximos passeios que você organiza são cancelados.',
        trees: 'As árvores que você marcou ficam no mapa, sem autoria.',
        prompt: 'Digite DELETE para confirmar',
        submit: 'Excluir minha conta',
      },
    },
  },
);
