export const SHELF_NAMES = ['recommended', 'beginner', 'intermediate', 'advanced'] as const;

export const TOPICS = [
  'travel',
  'food',
  'science',
  'stories',
  'culture',
  'daily_life',
  'history',
  'news',
  'music',
  'learning',
] as const;

export type ShelfName = (typeof SHELF_NAMES)[number];
export type Topic = (typeof TOPICS)[number];

export type CatalogFilter = { topic?: Topic; search?: string };
