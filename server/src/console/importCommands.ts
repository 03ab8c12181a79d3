import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import { importCities } from '../modules/places/cityImport';
import { readExtract } from '../modules/streets/osmExtract';
import { importStreets } from '../modules/streets/streetImport';
import { action } from './action';

interface Naming {
  name?: string;
}

const nameOf = (file: string, { name }: Naming) =>
  name?.trim() || basename(file).replace(/(\.osm)?\.\w+$/i, '');

function importCommand(program: Command, subject: string, description: string) {
  return program
    .command(subject)
    .description(description)
    .command('import <file>')
    .description(description)
    .option(
      '--name <name>',
      "an import replaces the one of the same name (default: the file's name)",
    );
}

function progressInTenths() {
  let shown = 0;
  return (share: number) => {
    const tenths = Math.floor(share * 10);
    if (tenths > shown) console.error(`Reading… ${tenths * 10}%`);
    shown = tenths;
  };
}

export function addImportCommands(program: Command) {
  importCommand(
    program,
    'streets',
    'import streets, parks and water from an OpenStreetMap .osm.pbf extract',
  ).action(
    action(async ({ store }, file: string, naming: Naming) => {
      const features = await readExtract(file, progressInTenths());
      console.error('Saving…');
      const name = nameOf(file, naming);
      return { imported: { name, ...(await importStreets(store, name, features)) } };
    }),
  );

  importCommand(program, 'cities', 'import city outlines from a GeoJSON file').action(
    action(async ({ store }, file: string, naming: Naming) => {
      const name = nameOf(file, naming);
      return {
        imported: {
          name,
          cities: await importCities(store, name, await text(createReadStream(file))),
        },
      };
    }),
  );
}
