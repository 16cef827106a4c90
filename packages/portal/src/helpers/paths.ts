// The addresses of the pages that many others link to.

export const personPath = (id: string) => `/users/${id}`;

export const tripPath = (id: string) => `/trips/${id}`;
