// Metro bundles only the assets whose paths are written out in full.
const MARKERS = new Map<string, number>([
  ['acerola', require('../../assets/markers/acerola.png')],
  ['araca', require('../../assets/markers/araca.png')],
  ['avocado', require('../../assets/markers/avocado.png')],
  ['banana', require('../../assets/markers/banana.png')],
  ['cambuci', require('../../assets/markers/cambuci.png')],
  ['cashew', require('../../assets/markers/cashew.png')],
  ['fig', require('../../assets/markers/fig.png')],
  ['grumixama', require('../../assets/markers/grumixama.png')],
  ['guava', require('../../assets/markers/guava.png')],
  ['inga', require('../../assets/markers/inga.png')],
  ['jabuticaba', require('../../assets/markers/jabuticaba.png')],
  ['jackfruit', require('../../assets/markers/jackfruit.png')],
  ['jambo', require('../../assets/markers/jambo.png')],
  ['jambolan', require('../../assets/markers/jambolan.png')],
  ['jeriva', require('../../assets/markers/jeriva.png')],
  ['loquat', require('../../assets/markers/loquat.png')],
  ['mango', require('../../assets/markers/mango.png')],
  ['mulberry', require('../../assets/markers/mulberry.png')],
  ['papaya', require('../../assets/markers/papaya.png')],
  ['persimmon', require('../../assets/markers/persimmon.png')],
  ['pitanga', require('../../assets/markers/pitanga.png')],
  ['pomegranate', require('../../assets/markers/pomegranate.png')],
  ['rangpur-lime', require('../../assets/markers/rangpur-lime.png')],
  ['star-fruit', require('../../assets/markers/star-fruit.png')],
  ['tamarind', require('../../assets/markers/tamarind.png')],
  ['uvaia', require('../../assets/markers/uvaia.png')],
]);

const GENERIC_MARKER: number = require('../../assets/markers/generic.png');

/** The fruit on its disc as a bitmap, which map markers need on Android. */
export function fruitMarkerImage(iconId: string): number {
  return MARKERS.get(iconId) ?? GENERIC_MARKER;
}
