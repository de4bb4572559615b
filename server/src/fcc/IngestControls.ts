export interface IngestControls {
  signal?: AbortSignal;
  /** `fraction` is the completed part of `step`, from 0 to 1. */
  onProgress?: (step: string, fraction: number) => void;
}
