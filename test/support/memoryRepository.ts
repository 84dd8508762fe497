import type { SurveyHeader, SurveyRepository, SurveyRows } from '../../src/db/repository';
import { applyChange } from '../../src/survey/change';
import type { Settings } from '../../src/survey/types';

export function createMemoryRepository(): SurveyRepository {
  const records = new Map<string, { header: SurveyHeader; rows: SurveyRows }>();
  let settings: Settings | null = null;

  function putRecord(header: SurveyHeader, { shots, sketchLines, sketchPoints }: SurveyRows) {
    records.set(header.info.id, { header, rows: { shots, sketchLines, sketchPoints } });
  }

  return {
    async open() {},
    async loadSettings() {
      return settings;
    },
    async saveSettings(newSettings) {
      settings = newSettings;
    },
    async listSurveys() {
      return Array.from(records.values(), ({ header: { info, summary, exportedVersion } }) => ({
        info,
        summary,
        exportedVersion,
      }));
    },
    async loadSurvey(surveyId) {
      const record = records.get(surveyId);
      if (!record) return null;
      return { survey: { info: record.header.info, ...record.rows }, draft: record.header.draft };
    },
    async putSurvey(header, rows) {
      putRecord(header, rows);
    },
    async saveChange(header, change) {
      const { rows } = records.get(header.info.id)!;
      putRecord(header, applyChange({ info: header.info, ...rows }, change));
    },
    async updateHeader(surveyId, fields) {
      const record = records.get(surveyId);
      if (record) record.header = { ...record.header, ...fields };
    },
    async deleteSurvey(surveyId) {
      records.delete(surveyId);
    },
  };
}
