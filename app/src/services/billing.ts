// The subscription behind one interface. The local version has a single plan, which every workspace is on.
import { t } from '../locales';

export interface Plan {
  id: string;
  name: string;
  summary: string;
}

export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(planId: string): Promise<Plan>;
  restore(): Promise<Plan>;
}

const SELF_HOSTED: Plan = {
  id: 'self-hosted',
  name: t('settings.plan.name'),
  summary: t('settings.plan.summary'),
};

export const billing: Billing = {
  getPlan: async () => SELF_HOSTED,
  restore: async () => SELF_HOSTED,
  async purchase(planId) {
    if (planId !== SELF_HOSTED.id) throw new Error(`There is no plan "${planId}"`);
    return SELF_HOSTED;
  },
};
