import type { ErrorCode } from '@frutear/core/errors';
import { defineTexts } from '../defineTexts';

/** The API's error codes, and those of failures on the device. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'location_denied'
  | 'location_approximate'
  | 'location_unavailable'
  | 'camera_unavailable'
  | 'photo_unreadable';

export const errorTexts = defineTexts<Record<FailureCode, string>>(
  {
    offline: "Can't reach Frutear. Check your connection and try again.",
    location_denied: 'Location permission was denied. You can allow it in your device settings.',
    location_approximate:
      'Frutear has only your approximate location. Turn on precise location in your device settings.',
    location_unavailable:
      "Couldn't find your position. Check that location is on, and try again outdoors.",
    camera_unavailable:
      "Couldn't open the camera. Allow it in your device settings, or choose from your library.",
    photo_unreadable: "That picture couldn't be read. Try another one.",
    invalid_request: "Something there isn't right. Check it and try again.",
    unauthenticated: 'Please sign in again.',
    forbidden: "You can't do that here.",
    not_found: "That isn't available any more.",
    too_large: "That's too large to send.",
    unsupported_media: "That kind of file can't be used. Try another photo.",
    text_not_allowed: "Messages can't include phones, addresses or links.",
    rate_limited: "That's a lot in a short time. Wait a while and try again.",
    internal: 'Something went wrong. Please try again.',
    unavailable: 'Frutear is unavailable right now. Try again shortly.',
    storage_unavailable: "Photos can't be saved right now. Try again later.",
    wrong_code: "That code isn't right.",
    account_suspended: 'This account is suspended.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_cooldown: 'We sent a code a moment ago. Check your e-mail.',
    too_many_codes: 'Too many codes were asked for.',
    too_many_guesses: 'Too many wrong codes were tried for this address.',
    mail_unavailable: "We couldn't send the e-mail just now. Try again in a moment.",
    no_route: 'No walking route was found.',
    own_tree: 'Others confirm your trees.',
    duplicate_tree: 'A tree with this fruit is already marked within 5 m.',
    already_confirmed: 'You confirmed this tree in the last 7 days.',
    too_far: 'Get within 50 m.',
    stale_fix: 'Your position is out of date. Try again.',
    inaccurate_fix: 'The GPS signal is too weak. Move into the open.',
    unknown_photo: "That photo couldn't be attached. Send it again.",
    removed_from_walk: 'The organiser removed you from this walk.',
    walk_full: 'The last seat has been taken.',
    walk_closed: 'This walk has ended or was cancelled.',
    walk_started: 'This walk has already started.',
    walk_not_live: 'That works only while the walk is live.',
    walk_under_review: 'This walk is under review.',
    organiser_cannot_leave: 'As the organiser, you cancel the walk instead of leaving.',
    capacity_below_attendees: 'More people than that have already joined.',
    thread_closed: 'This conversation is now read-only.',
    starts_in_past: 'Choose a start in the future.',
    too_long: 'A walk lasts 4 hours at most.',
    private_tree: "Trees on private land can't be stops.",
    repeated_tree: 'Each tree can be a stop only once.',
    tree_unavailable: 'One of the trees is no longer on the map. Remove that stop.',
    tree_too_far: 'Every stop must be within 5 km of the meeting point.',
    out_of_season: "Every stop must be in season in the walk's month.",
    private_meeting_point:
      'That is right by a tree on private land. Move the flag to a public place.',
  },
  {
    offline: 'Sem conexão com o Frutear. Confira sua internet e tente de novo.',
    location_denied:
      'A permissão de localização foi negada. Você pode liberá-la nos ajustes do aparelho.',
    location_approximate:
      'O Frutear só tem sua localização aproximada. Ative a localização precisa nos ajustes do aparelho.',
    location_unavailable:
      'Não encontramos sua posição. Veja se a localização está ligada e tente ao ar livre.',
    camera_unavailable:
      'Não deu para abrir a câmera. Libere-a nos ajustes do aparelho ou escolha da galeria.',
    photo_unreadable: 'Não deu para ler essa imagem. Tente outra.',
    invalid_request: 'Há algo errado nos dados. Confira e tente de novo.',
    unauthenticated: 'Entre de novo, por favor.',
    forbidden: 'Você não pode fazer isso aqui.',
    not_found: 'Isso não está mais disponível.',
    too_large: 'É grande demais para enviar.',
    unsupported_media: 'Esse tipo de arquivo não serve. Tente outra foto.',
    text_not_allowed: 'Mensagens não podem ter telefones, endereços ou links.',
    rate_limited: 'Foi muita coisa em pouco tempo. Espere um pouco e tente de novo.',
    internal: 'Algo deu errado. Tente de novo.',
    unavailable: 'O Frutear está fora do ar agora. Tente daqui a pouco.',
    storage_unavailable: 'Não dá para salvar fotos agora. Tente mais tarde.',
    wrong_code: 'Esse código não confere.',
    account_suspended: 'Esta conta está suspensa.',
    code_expired: 'Esse código expirou. Peça um novo.',
    code_cooldown: 'Acabamos de enviar um código. Veja seu e-mail.',
    too_many_codes: 'Foram pedidos códigos demais.',
    too_many_guesses: 'Houve códigos errados demais para este e-mail.',
    mail_unavailable: 'Não conseguimos enviar o e-mail agora. Tente de novo em instantes.',
    no_route: 'Não achamos um caminho a pé.',
    own_tree: 'Outras pessoas confirmam suas árvores.',
    duplicate_tree: 'Já existe uma árvore dessa fruta marcada a menos de 5 m.',
    already_confirmed: 'Você confirmou esta árvore nos últimos 7 dias.',
    too_far: 'Chegue a menos de 50 m.',
    stale_fix: 'Sua posição está desatualizada. Tente de novo.',
    inaccurate_fix: 'O sinal de GPS está fraco. Vá para um lugar aberto.',
    unknown_photo: 'Não deu para anexar essa foto. Envie de novo.',
    removed_from_walk: 'Quem organiza removeu você deste passeio.',
    walk_full: 'A última vaga já foi preenchida.',
    walk_closed: 'Este passeio terminou ou foi cancelado.',
    walk_started: 'Este passeio já começou.',
    walk_not_live: 'Isso só funciona durante o passeio.',
    walk_under_review: 'Este passeio está em análise.',
    organiser_cannot_leave: 'Quem organiza cancela o passeio em vez de sair.',
    capacity_below_attendees: 'Já há mais pessoas inscritas do que isso.',
    thread_closed: 'Esta conversa agora é só para leitura.',
    starts_in_past: 'Escolha um início no futuro.',
    too_long: 'Um passeio dura no máximo 4 horas.',
    private_tree: 'Árvores em terreno particular não podem ser paradas.',
    repeated_tree: 'Cada árvore só pode ser parada uma vez.',
    tree_unavailable: 'Uma das árvores saiu do mapa. Remova essa parada.',
    tree_too_far: 'Toda parada deve ficar a até 5 km do ponto de encontro.',
    out_of_season: 'Toda parada deve estar na época no mês do passeio.',
    private_meeting_point:
      'Esse ponto fica junto a uma árvore em terreno particular. Leve a bandeira a um lugar público.',
  },
);
