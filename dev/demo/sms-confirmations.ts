import type { DemoStore } from './demo-store';

export async function seedSmsConfirmations(_store: DemoStore): Promise<void> {}
