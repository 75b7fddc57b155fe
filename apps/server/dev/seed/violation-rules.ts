export const DEMO_RULES = {
  bins: {
    category: 'Trash bins',
    bylawRef: 'Bylaws § 7.3',
    ruleText: 'Containers may be at the curb from the evening before pickup until the end of pickup day.',
    correctiveAction: 'Keep the bins in the garage or behind the side gate between pickups.',
  },
  fence: {
    category: 'Fence repair',
    bylawRef: 'CC&Rs § 5.2',
    ruleText: 'Each owner shall keep the fences on their lot upright, complete and in good repair.',
    correctiveAction: 'Replace the broken boards and paint them to match.',
  },
  lawn: {
    category: 'Lawn care',
    bylawRef: 'CC&Rs § 5.4',
    ruleText: 'Lawns shall be kept free of weeds and no taller than six inches.',
    correctiveAction: 'Mow the lawn and clear the weeds along the walk.',
  },
  trailer: {
    category: 'Boats and trailers',
    bylawRef: 'Bylaws § 8.1',
    ruleText: 'No boat, trailer or camper may be parked in view of the street for more than 72 hours.',
    correctiveAction: 'Move it into the garage or to storage off site.',
  },
};
