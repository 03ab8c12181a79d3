export const lightColours = {
  background: '#F5F7F5',
  surface: '#FFFFFF',
  frosted: 'rgba(245, 249, 245, 0.94)',
  track: '#E3EBE3',
  line: '#DDE5DD',
  controlLine: '#C3D2C3',
  fieldLine: '#84978A',
  scrim: 'rgba(12, 28, 14, 0.5)',
  floating: 'rgba(22, 74, 36, 0.94)',
  onFloating: '#FFFFFF',

  text: '#1B1B1B',
  heading: '#16391A',
  muted: '#4A4F4A',
  placeholder: '#697069',

  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3F1E3',
  /** Green as text or icon, on any light ground. */
  accent: '#1F6B26',

  live: '#B34714',
  onLive: '#FFFFFF',
  danger: '#B82323',
  dangerSoft: '#FDECEA',
  warning: '#6B4A00',
  warningSoft: '#FFF3D6',

  /** Sprites have dark outlines, so this stays light in both schemes. */
  spriteBackground: '#E3F1E3',
};

export type Colours = typeof lightColours;

export const darkColours: Colours = {
  background: '#101711',
  surface: '#1B251C',
  frosted: 'rgba(22, 32, 23, 0.95)',
  track: '#263327',
  line: '#2C3A2D',
  controlLine: '#435645',
  fieldLine: '#6E8671',
  scrim: 'rgba(0, 0, 0, 0.62)',
  floating: 'rgba(22, 74, 36, 0.94)',
  onFloating: '#FFFFFF',

  text: '#EDF2ED',
  heading: '#DFF1DF',
  muted: '#B5C1B5',
  placeholder: '#97A498',

  primary: '#7CC47F',
  onPrimary: '#0D230F',
  primarySoft: '#203A23',
  accent: '#97D59A',

  live: '#F29A68',
  onLive: '#2E1204',
  danger: '#FF9F96',
  dangerSoft: '#41201D',
  warning: '#F5D27F',
  warningSoft: '#3A2F12',

  spriteBackground: '#C5DCC2',
};

/** The map is drawn in daylight under both schemes, so what lies on it keeps one set of colours. */
export const mapColours = {
  ground: '#CDE6B5',

  marker: '#FFFFFF',
  markerLine: '#1B5E20',
  label: '#1B1B1B',
  credit: 'rgba(255, 255, 255, 0.88)',
  route: '#DC5A26',
  stopBadge: '#B34714',
};
