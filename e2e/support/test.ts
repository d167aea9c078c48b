import { test as base, expect } from "@playwright/test";

import type { OperatingSystem } from "../../src/device/system";
import { recordPageProblems } from "./page-problems";
import { type Phone, type PhoneOptions, startPhone } from "./phone";

export interface TestOptions {
  /** Set by the project. */
  os: OperatingSystem;
  /** The options of the `phone` fixture. */
  phoneOptions: PhoneOptions;
}

interface TestFixtures {
  /** Starts a phone with options of the test's own. Fails the test on any page problem. */
  createPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A phone on which the app is not launched yet. */
  phone: Phone;
}

export const test = base.extend<TestOptions & TestFixtures>({
  os: ["android", { option: true }],
  phoneOptions: [{}, { option: true }],

  createPhone: [
    async ({ page, os }, provide) => {
      const problems = recordPageProblems(page);
      const phones: Phone[] = [];
      await provide(async (options) => {
        const phone = await startPhone(page, { os, ...options });
        phones.push(phone);
        return phone;
      });
      // Stopping a host aborts the page's pending requests, which the browser logs as errors.
      const problemsDuringTest = [...problems];
      for (const phone of phones) await phone.dispose();
      expect(problemsDuringTest, "console errors, page errors and external requests").toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ createPhone, phoneOptions }, provide) => {
    await provide(await createPhone(phoneOptions));
  },
});

export { expect };
