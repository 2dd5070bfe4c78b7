/* A closed tab runs nothing, so there is nothing to keep ready for it. */

const nothing = async () => {};

export { nothing as catchUpOnNotices, nothing as followPlan, nothing as syncWhileClosed };
