export const MONTHS_BY_RECURRENCE = {
    monthly: 1,
    quarterly: 3,
    biannually: 6,
    yearly: 12,
    every_two_years: 24,
};

/** MRR's movement looks back this many days. */
export const MOVEMENT_DAYS = 30;

export const monthlyCentsOf = (cents, recurrence) =>
    Math.round((cents ?? 0) / MONTHS_BY_RECURRENCE[recurrence]);
