// A closed page runs nothing.
export const definePeriodicRefill = () => {};
export const schedulePeriodicRefill = async () => {};
