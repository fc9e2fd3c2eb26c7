export { pickChangedFields } from '@meguri/common/changedFields';
