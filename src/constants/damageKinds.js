/** In display order, which is also the order that the server stores. */
export const DAMAGE_KIND_LABELS = {
  curbRash: 'Curb rash',
  bend: 'Bend',
  crack: 'Crack',
  corrosion: 'Corrosion',
  unsafe: 'Unsafe to repair',
};

export const DAMAGE_KINDS = Object.keys(DAMAGE_KIND_LABELS);
