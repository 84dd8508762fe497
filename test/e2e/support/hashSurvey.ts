import { createHash } from 'node:crypto';

import type { StoredSurvey } from '../../../src/db/repository';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';

export function hashSurvey({ survey, draft }: StoredSurvey) {
  const text = writeTransferFile(survey, DEFAULT_SETTINGS) + JSON.stringify(draft);
  return createHash('sha1').update(text).digest('hex');
}
