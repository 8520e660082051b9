export const LIGHT_MAP_PALETTE = {
  land: '#EEF1E6',
  urban: '#F7F6F3',
  block: '#EAE8E3',
  hill: '#C5DDB4',
  park: '#CBE7BE',
  water: '#A5CDF0',
  street: '#FFFFFF',
  avenue: '#FDE7A8',
  casing: '#D6D3CB',
  label: '#5B6472',
};

export type MapPalette = typeof LIGHT_MAP_PALETTE;

export const DARK_MAP_PALETTE: MapPalette = {
  land: '#151E2B',
  urban: '#1B2534',
  block: '#222E40',
  hill: '#1C3A33',
  park: '#1D3D33',
  water: '#1F4B78',
  street: '#39475C',
  avenue: '#5C6478',
  casing: '#111827',
  label: '#A8B0BD',
};
