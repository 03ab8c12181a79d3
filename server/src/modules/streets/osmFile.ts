import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../errors';
import { type Tags, TAGS_READ } from './osmTags';

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: { type: string; ref: number }[]; tags?: Tags }
  | { type?: undefined };

/** Streams an .osm.pbf file past `visit`, telling `onRead` the size of each piece. */
export async function scanOsmFile(
  file: string,
  visit: (element: OsmElement) => void,
  onRead: (bytes: number) => void,
) {
  const notAnExtract = new OperatorError(
    `${file} is not an OpenStreetMap extract in the .osm.pbf format.`,
  );
  const damaged = new OperatorError(`${file} is cut short or damaged. Download it again.`);
  const parser = new OSMTransform({
    withTags: { node: false, way: TAGS_READ, relation: TAGS_READ },
  });
  let started = false;

  // Fed by hand, not piped: the parser throws on bad bytes, which in a pipe would be uncaught.
  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    if (!started && !chunk.subarray(0, 32).includes('OSMHeader')) throw notAnExtract;
    started = true;
    try {
      parser.write(chunk);
      for (let block: OsmElement[] | null; (block = parser.read() as OsmElement[] | null);)
        block.forEach(visit);
    } catch {
      throw damaged;
    }
    onRead(chunk.length);
  }
  if (!started) throw notAnExtract;
  await finished(parser.end().resume()).catch(() => Promise.reject(damaged));
}
