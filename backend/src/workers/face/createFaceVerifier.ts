import { createPhotoAnalyzer, type PhotoAnalyzer } from './createPhotoAnalyzer';
import { averageEmbeddings, createEmbedding, type Embedding } from './embeddings';
import type { Enrolment, FaceVerifier, FeatureStore } from './faceVerifier';
import type { PhotoAnalysis } from './faceWorker';
import { matchFace } from './matchFace';

interface LoadedTemplates {
  /** A template is the average embedding of one driver's usable enrolment photos. */
  templatesByDriverId: Map<string, Embedding>;
  /** The path of each skipped photo, with the cause. */
  failureMessages: string[];
}

export function createFaceVerifier(
  featureStore: FeatureStore,
  analyzer: PhotoAnalyzer = createPhotoAnalyzer(),
): FaceVerifier {
  // The cache is outside the worker, so it survives the worker's replacement.
  const enrolmentAnalysesByPath = new Map<string, Promise<PhotoAnalysis>>();

  async function loadAnalysis(photoPath: string): Promise<PhotoAnalysis> {
    const features = await featureStore.findFeatures(photoPath);
    if (features) return { features };
    const analysis = await analyzer.analyzePhoto(photoPath);
    if ('features' in analysis) await featureStore.saveFeatures(photoPath, analysis.features);
    return analysis;
  }

  async function getEnrolmentEmbedding(photoPath: string): Promise<Embedding> {
    let cachedAnalysis = enrolmentAnalysesByPath.get(photoPath);
    if (!cachedAnalysis) {
      cachedAnalysis = loadAnalysis(photoPath);
      enrolmentAnalysesByPath.set(photoPath, cachedAnalysis);
      // A read error or a worker crash can be transient.
      cachedAnalysis.catch(() => enrolmentAnalysesByPath.delete(photoPath));
    }
    const analysis = await cachedAnalysis;
    if ('problem' in analysis) throw new Error(analysis.problem);
    return createEmbedding(analysis.features);
  }

  async function loadTemplates(enrolments: Enrolment[]): Promise<LoadedTemplates> {
    const templatesByDriverId = new Map<string, Embedding>();
    const failureMessages: string[] = [];
    for (const { driverId, photoPaths } of enrolments) {
      const embeddings: Embedding[] = [];
      // One photo at a time, so that enrolment photos never fill the worker's queue ahead of a selfie.
      for (const photoPath of photoPaths) {
        try {
          embeddings.push(await getEnrolmentEmbedding(photoPath));
        } catch (error) {
          failureMessages.push(`${photoPath} (${(error as Error).message})`);
        }
      }
      if (embeddings.length > 0) templatesByDriverId.set(driverId, averageEmbeddings(embeddings));
    }
    return { templatesByDriverId, failureMessages };
  }

  return {
    async verifySelfie({ selfiePath, claimedDriverId, enrolments }) {
      const selfie = await analyzer.analyzePhoto(selfiePath);
      if ('problem' in selfie) return { status: 'failed', reason: selfie.problem, distance: null };
      const { templatesByDriverId } = await loadTemplates(enrolments);
      return matchFace(createEmbedding(selfie.features), claimedDriverId, templatesByDriverId);
    },

    async findPhotoProblem(photoPath) {
      const analysis = await analyzer.analyzePhoto(photoPath);
      return 'problem' in analysis ? analysis.problem : null;
    },

    async prepareEnrolments(enrolments) {
      const { failureMessages } = await loadTemplates(enrolments);
      if (failureMessages.length > 0)
        throw new Error(`Skipped enrolment photos: ${failureMessages.join(', ')}`);
    },

    close: () => analyzer.close(),
  };
}
