import { writeCsv } from '../../formats/csvWriter';
import { type ExportFormat, getExportFileName, MIME_TYPES } from '../../formats/fileNames';
import { writeSvg } from '../../formats/svgWriter';
import { writeTherion } from '../../formats/therion/therionWriter';
import { writeTransferFile } from '../../formats/transferWriter';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { selectSettings, selectSurvey } from '../../redux/selectors';
import { markSurveyExported } from '../../redux/surveyThunks';
import type { MapView, Settings, Survey } from '../../survey/types';
import type { ExportJob } from './useFileExport';

type TextFormat = Exclude<ExportFormat, 'png'>;

const WRITERS: Record<TextFormat, (survey: Survey, settings: Settings, view: MapView) => string> = {
  transfer: writeTransferFile,
  svg: writeSvg,
  csv: writeCsv,
  therion: writeTherion,
};

/** Returns a factory of jobs that write the active survey from memory, without reading storage. */
export function useTextExportJobs(): (format: TextFormat, view: MapView) => ExportJob {
  const dispatch = useAppDispatch();
  const survey = useAppSelector(selectSurvey);
  const settings = useAppSelector(selectSettings);
  return (format, view) => ({
    buildFile: () => ({
      name: getExportFileName(survey.info.name, format, view),
      mimeType: MIME_TYPES[format],
      content: WRITERS[format](survey, settings, view),
      encoding: 'utf8',
    }),
    onDelivered: format === 'transfer' ? () => dispatch(markSurveyExported(survey)) : undefined,
  });
}

const LARGE_SURVEY_ROW_COUNT = 1000;

/** True if writing the survey takes long enough to need a progress bar. */
export function isLargeSurvey({ shots, sketchLines }: Survey): boolean {
  return shots.length + sketchLines.length > LARGE_SURVEY_ROW_COUNT;
}
