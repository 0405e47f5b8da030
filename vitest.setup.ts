import fc from 'fast-check';

// Seeded, so that a failure repeats. Set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270111) });
