/** The logo's geometry, shared by the Logo component and scripts/generateIcons.ts. */
export const LOGO = {
  size: 100,
  cornerRadius: 29,
  // A road in perspective that forms an A. The last two subpaths cut out the lane markings.
  roadPath: [
    'M41 19h18a4 4 0 0 1 3.8 2.7l20.4 55A4 4 0 0 1 79.4 82H54.6L53.2 64a3.2 3.2 0 0 0-6.4 0L45.4 82H20.6a4 4 0 0 1-3.8-5.3l20.4-55A4 4 0 0 1 41 19z',
    'M48 27a2 2 0 0 1 4 0v6a2 2 0 0 1-4 0z',
    'M47.4 43a2.6 2.6 0 0 1 5.2 0v8a2.6 2.6 0 0 1-5.2 0z',
  ].join(''),
} as const;
