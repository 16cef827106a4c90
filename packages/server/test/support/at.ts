// The input of a call that has a record's id in its path.

export const at = ({ id }, body?) => ({ params: { id }, body });
