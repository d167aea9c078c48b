import type { MediaRef } from "../../../device/media";
import { createBandIndex } from "./band-index";
import { getHammingDistance } from "./dct-hash";
import { BURST_DISTANCES, isResizedCopy, isSimilarView, VIEW_DISTANCES } from "./fingerprint";
import type { Fingerprint } from "./fingerprint";

const MAX_BURST_INTERVAL_MS = 30_000;

interface FingerprintedPhoto {
  asset: Pick<MediaRef, "creationTime" | "width" | "height">;
  fingerprint: Fingerprint;
}

interface Cluster {
  id: number;
  firstPhoto: FingerprintedPhoto;
}

interface Member {
  fingerprint: Fingerprint;
  cluster: Cluster;
}

function isSimilarPhoto(first: FingerprintedPhoto, second: FingerprintedPhoto): boolean {
  const isBurst =
    Math.abs(first.asset.creationTime - second.asset.creationTime) <= MAX_BURST_INTERVAL_MS &&
    first.asset.width === second.asset.width &&
    first.asset.height === second.asset.height;
  const maxDistances = isBurst ? BURST_DISTANCES : VIEW_DISTANCES;
  return isSimilarView(first.fingerprint, second.fingerprint, maxDistances);
}

function findNearestCluster(photo: FingerprintedPhoto, members: Set<Member>): Cluster | undefined {
  let nearestCluster: Cluster | undefined;
  let nearestDistance = Infinity;
  for (const { cluster } of members) {
    const { firstPhoto } = cluster;
    const distance = getHammingDistance(photo.fingerprint.coarse, firstPhoto.fingerprint.coarse);
    if (distance < nearestDistance && isSimilarPhoto(photo, firstPhoto)) {
      nearestCluster = cluster;
      nearestDistance = distance;
    }
  }
  return nearestCluster;
}

export interface PhotoClusters {
  /** Adds a photo whose cluster is already known. */
  addPhoto: (photo: FingerprintedPhoto, clusterId: number) => void;
  /**
   * Returns the id of the photo's cluster. A photo joins one only if it resembles the cluster's
   * first photo or is a resized copy of a member, so small changes do not chain different views.
   */
  assignCluster: (photo: FingerprintedPhoto) => number;
}

/** A counter could repeat the id of a cluster whose photos are currently unlisted. */
function createClusterId(): number {
  return Math.floor(Math.random() * Number.MAX_SAFE_INTEGER);
}

export function createPhotoClusters(): PhotoClusters {
  const index = createBandIndex<Member>();
  const clustersById = new Map<number, Cluster>();

  function addPhoto(photo: FingerprintedPhoto, id: number): void {
    const cluster = clustersById.get(id) ?? { id, firstPhoto: photo };
    clustersById.set(id, cluster);
    index.addEntry(photo.fingerprint.coarse, { fingerprint: photo.fingerprint, cluster });
  }

  function assignCluster(photo: FingerprintedPhoto): number {
    const nearbyMembers = index.findNearby(photo.fingerprint.coarse, BURST_DISTANCES.coarse);
    for (const member of nearbyMembers) {
      if (isResizedCopy(photo.fingerprint, member.fingerprint)) return member.cluster.id;
    }
    const clusterId = findNearestCluster(photo, nearbyMembers)?.id ?? createClusterId();
    addPhoto(photo, clusterId);
    return clusterId;
  }

  return { addPhoto, assignCluster };
}
