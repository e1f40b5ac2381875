// The native side of expo-contacts, with the worse of each system: like Android, it fails a whole
// query for one contact that is marked `odd`, and like iOS it can share only some contacts.
export const addressBook = {access: "all", contacts: [], hidden: []};

function detailsOf(contact, fields) {
  if (addressBook.access === "none") throw new Error("Missing permission");
  if (require("react-native").Platform.OS === "android" && fields.includes("birthday")) {
    throw new Error("'birthday' is not present in the ContactField enum");
  }
  if (contact.odd && fields.includes("dates")) throw new Error("Invalid date format");
  return Object.fromEntries(fields.map((field) => [field, contact[field] ?? null]));
}

export const requestPermissionsAsync = async () => ({
  granted: addressBook.access !== "none",
  accessPrivileges: addressBook.access,
});

export class Contact {
  static getAllDetails = async (fields) =>
    addressBook.contacts.map((one) => detailsOf(one, fields));
  static getAll = async () =>
    addressBook.contacts.map((one) => ({getDetails: async (fields) => detailsOf(one, fields)}));
  /** With nobody hidden, the user closes the picker without a choice. */
  static presentAccessPicker = async () =>
    addressBook.contacts.push(...addressBook.hidden.splice(0));
}
