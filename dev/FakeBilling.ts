import { z } from 'zod';

import type { Billing, Plan, PurchaseResult, StorePurchase } from '@/src/services/billing/billing';
import { useSession } from '@/src/services/session/sessionStore';
import { getUserStorageKey, readStoredValue, writeStoredValue } from '@/src/storage/userStorage';
import { DAY_MS, type Clock } from '@/src/utils/clock';

const TRIAL_DAYS = 3;
const PERIOD_DAYS = { month: 30, year: 365 };

const PLANS: Omit<Plan, 'trialDays'>[] = [
  { id: 'premium.yearly', period: 'year', price: 59.99, currency: 'USD' },
  { id: 'premium.monthly', period: 'month', price: 9.99, currency: 'USD' },
];

/** Serialized as JSON, this is the receipt that the dev server's verifier accepts. */
const transactionSchema = z.object({
  transactionId: z.string(),
  isTrial: z.boolean(),
  expiresAt: z.string(),
});

type Transaction = z.infer<typeof transactionSchema>;

export type PurchaseOutcome = 'succeed' | 'fail' | 'cancel';

/** A store that charges nothing. Each Couplet user has a store account of their own. */
export class FakeBilling implements Billing {
  /** Applies to the next purchase only. */
  nextOutcome: PurchaseOutcome = 'succeed';

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPlans(): Promise<Plan[]> {
    const trialDays = (await this.readTransaction()) === null ? TRIAL_DAYS : 0;
    return PLANS.map((plan) => ({ ...plan, trialDays }));
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'succeed';
    if (outcome === 'cancel') return { status: 'cancelled' };

    const plan = (await this.getPlans()).find(({ id }) => id === planId);
    if (outcome === 'fail' || !plan) throw new Error(`FakeBilling refused planId=${planId}`);

    const durationMs = (plan.trialDays || PERIOD_DAYS[plan.period]) * DAY_MS;
    const transaction: Transaction = {
      transactionId: `fake-${this.getUserId()}`,
      isTrial: plan.trialDays > 0,
      expiresAt: new Date(this.clock.now() + durationMs).toISOString(),
    };
    await writeStoredValue(this.getStorageKey(), transaction);
    return { status: 'purchased', receipt: JSON.stringify(transaction) };
  }

  restore(): Promise<StorePurchase | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    const transaction = await this.readTransaction();
    return transaction && { receipt: JSON.stringify(transaction) };
  }

  /** Ends the trial or subscription. The server learns of it from the next receipt. */
  async expirePurchase(): Promise<void> {
    const transaction = await this.readTransaction();
    if (transaction === null) return;
    const expiresAt = new Date(this.clock.now() - DAY_MS).toISOString();
    await writeStoredValue(this.getStorageKey(), { ...transaction, expiresAt });
  }

  private getUserId(): string {
    return useSession.getState().user?.id ?? '';
  }

  private getStorageKey(): string {
    return getUserStorageKey(this.getUserId(), 'fakeBilling');
  }

  private readTransaction(): Promise<Transaction | null> {
    return readStoredValue(this.getStorageKey(), transactionSchema);
  }
}
