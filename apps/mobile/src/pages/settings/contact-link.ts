/** The operator's contact is free text; an e-mail or web address can also be opened. */
export const contactLinkOf = (contact: string): string | undefined => {
  if (/^(https?:\/\/|mailto:)\S+$/.test(contact)) return contact;
  return /^\S+@\S+$/.test(contact) ? `mailto:${contact}` : undefined;
};
