import { useEffect, useState } from "react";
import { Notice } from "../../../components/notice";
import { useServices } from "../../../core/services";
import { useSetting } from "../../settings/store/settings-store";
import {
  type Branding,
  NO_BRANDING,
  readBranding,
  UNREADABLE_BRANDING_MESSAGE,
} from "../domain/branding";
import { type ExportDocument, layOutPicture } from "../domain/page-layout";
import { PaperPage } from "./paper-page";

const BLANK_DOCUMENT: ExportDocument = {
  fileTitle: "",
  title: "Your client's name",
  subtitle: "The assessment and its date",
  blocks: [{ height: 24, elements: [] }],
};

/** The header and footer of a report, with the stored pictures and `contactText`. */
export function BrandingPreview({ contactText }: { readonly contactText: string }) {
  const { files } = useServices().device;
  const logoUri = useSetting("logoUri");
  const bannerUri = useSetting("bannerUri");
  const [pictures, setPictures] = useState<Branding | undefined>(NO_BRANDING);

  useEffect(() => {
    let isCurrent = true;
    readBranding(files, { logoUri, bannerUri, contactText: "" }).then(
      (branding) => isCurrent && setPictures(branding),
      () => isCurrent && setPictures(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, logoUri, bannerUri]);

  if (!pictures) return <Notice kind="error" message={UNREADABLE_BRANDING_MESSAGE} />;
  return (
    <PaperPage
      label="Preview of the report header"
      drawing={layOutPicture(BLANK_DOCUMENT, { ...pictures, contactText })}
    />
  );
}
