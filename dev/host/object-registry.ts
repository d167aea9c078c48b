import type { CallResult, RemoteObject } from "../rpc/protocol";

type Method = (...args: unknown[]) => unknown;

/** These methods end a handle's life. "close" and "release" may be called again. */
const IDEMPOTENT_DISPOSERS = ["close", "release"];
const DISPOSERS = [...IDEMPOTENT_DISPOSERS, "final"];

function isHandle(value: unknown): value is object {
  return typeof value === "object" && value !== null && DISPOSERS.some((name) => name in value);
}

/** Holds, by id, the services and handles of one connected page. */
export class ObjectRegistry {
  private readonly methodsByObjectId = new Map<number, Map<string, Method>>();
  private nextObjectId = 1;

  registerObject(object: object): RemoteObject {
    const methods = new Map<string, Method>();
    const fields: Record<string, unknown> = {};
    for (const [name, value] of Object.entries(object)) {
      if (typeof value === "function") methods.set(name, value as Method);
      else fields[name] = value;
    }
    const objectId = this.nextObjectId++;
    this.methodsByObjectId.set(objectId, methods);
    return { objectId, fields, methodNames: [...methods.keys()] };
  }

  async callMethod(objectId: number, methodName: string, args: unknown[]): Promise<CallResult> {
    const method = this.methodsByObjectId.get(objectId)?.get(methodName);
    if (!method) {
      if (IDEMPOTENT_DISPOSERS.includes(methodName)) return { value: undefined };
      throw new Error(`Object ${objectId} is disposed or has no method "${methodName}"`);
    }
    if (DISPOSERS.includes(methodName)) this.methodsByObjectId.delete(objectId);
    const value = await method(...args);
    return isHandle(value) ? { remoteObject: this.registerObject(value) } : { value };
  }

  /** Closes the files that the page left open, as the operating system does when a process ends. */
  disposeAll(): void {
    for (const methods of this.methodsByObjectId.values()) methods.get("close")?.();
    this.methodsByObjectId.clear();
  }
}
