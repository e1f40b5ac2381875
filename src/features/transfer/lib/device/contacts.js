import {Contact, ContactField, requestPermissionsAsync} from "expo-contacts";
import {Platform} from "react-native";

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.DATES];
// Android rejects the name of the birthday field.
const IOS_FIELDS = [...FIELDS, ContactField.BIRTHDAY, ContactField.NICKNAME];

async function readOneByOne(fields, onProgress) {
  const handles = await Contact.getAll();
  const contacts = [];
  for (const handle of handles) {
    try {
      contacts.push(await handle.getDetails(fields));
    } catch {
      const named = await handle.getDetails([ContactField.FULL_NAME]).catch(() => null);
      contacts.push({fullName: named?.fullName, unreadable: true});
    }
    if (contacts.length % 50 === 0) await onProgress(contacts.length / handles.length);
  }
  return contacts;
}

/** Resolves to `{access, contacts}`. `access` is "all", "limited" or "denied". */
export async function readContacts(onProgress) {
  const {granted, accessPrivileges} = await requestPermissionsAsync();
  if (!granted) return {access: "denied"};
  const fields = Platform.OS === "ios" ? IOS_FIELDS : FIELDS;
  // On Android one oddly written date fails the whole query.
  const contacts = await Contact.getAllDetails(fields).catch(() =>
    readOneByOne(fields, onProgress),
  );
  return {access: accessPrivileges === "limited" ? "limited" : "all", contacts};
}

/** On iOS, lets the user share more contacts with the app. */
export const shareMoreContacts = () => Contact.presentAccessPicker();
