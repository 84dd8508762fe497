import type { SurveyRepository } from '../../src/db/repository';

/** Wraps `repository` so that each call for which `shouldFail` returns true is rejected. */
export function addRepositoryFaults(
  repository: SurveyRepository,
  shouldFail: (methodName: string) => boolean,
): SurveyRepository {
  const methods = Object.entries(repository).map(([methodName, method]) => [
    methodName,
    (...parameters: unknown[]) =>
      shouldFail(methodName)
        ? Promise.reject(new Error(`Injected fault in ${methodName}`))
        : method(...parameters),
  ]);
  return Object.fromEntries(methods);
}
