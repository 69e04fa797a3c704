export type PhotoProblem = 'no_face' | 'several_faces' | 'too_dark';

/** The enrolment photos of one driver, as absolute paths of immutable JPEG files. */
export interface Enrolment {
  driverId: string;
  photoPaths: string[];
}

/** Keeps the features of enrolment photos across restarts. */
export interface FeatureStore {
  findFeatures(photoPath: string): Promise<Float32Array | undefined>;
  saveFeatures(photoPath: string, features: Float32Array): Promise<void>;
}

export interface VerificationRequest {
  selfiePath: string;
  claimedDriverId: string;
  /** Every enrolled, active driver, the claimed driver included. */
  enrolments: Enrolment[];
}

export type VerificationResult =
  | { status: 'passed'; distance: number }
  | { status: 'failed'; reason: PhotoProblem | 'no_match'; distance: number | null };

/** A method rejects when the worker crashes or exceeds its timeout; the next call gets a new worker. */
export interface FaceVerifier {
  /** Also rejects when the selfie cannot be decoded or the claimed driver has no usable enrolment photo. */
  verifySelfie(request: VerificationRequest): Promise<VerificationResult>;
  /** Resolves to null when the photo shows exactly one usable face. */
  findPhotoProblem(photoPath: string): Promise<PhotoProblem | null>;
  /**
   * Computes the embeddings of `enrolments` ahead of the first check. If photos are unusable, it prepares the
   * others and then rejects with their paths.
   */
  prepareEnrolments(enrolments: Enrolment[]): Promise<void>;
  close(): Promise<void>;
}
