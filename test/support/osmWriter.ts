import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function fileBlock(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

function dataBlock(kind, elements) {
  const strings = new Map([['', 0]]);
  const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const writeElement = ({ id, tags = {}, refs, wayIds }, pbf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
    if (refs) return pbf.writePackedSVarint(8, deltas(refs));
    pbf.writePackedVarint(
      8,
      wayIds.map(() => stringId('outer')),
    );
    pbf.writePackedSVarint(9, deltas(wayIds));
    pbf.writePackedVarint(
      10,
      wayIds.map(() => 1),
    );
  };
  const writeDenseNodes = (nodes, pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
  };
  const group = message((pbf) => {
    if (kind === 'nodes') pbf.writeMessage(2, writeDenseNodes, elements);
    else
      for (const element of elements)
        pbf.writeMessage(kind === 'ways' ? 3 : 4, writeElement, element);
  });
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return fileBlock(
    'OSMData',
    message((pbf) => [table, group].forEach((part, index) => pbf.writeBytesField(index + 1, part))),
  );
}

/** The bytes of an .osm.pbf file that holds `{ nodes, ways, relations }`. */
export function osmFile(content) {
  const blocks = [
    fileBlock(
      'OSMHeader',
      message((pbf) => pbf.writeStringField(4, 'DenseNodes')),
    ),
  ];
  for (const [kind, elements] of Object.entries(content)) {
    for (let start = 0; start < elements.length; start += 8000)
      blocks.push(dataBlock(kind, elements.slice(start, start + 8000)));
  }
  return Buffer.concat(blocks);
}
