export const PHOTO_KIND_LABELS = { before: 'Before', after: 'After' };

/** In these stages the repair is done, so the camera preselects "after". */
export const AFTER_PHOTO_STAGES = ['qualityCheck', 'ready', 'issued'];
