import { LIMITS, readEmail, readPhone, readSocialLink, readWebsite, SOCIAL_NETWORKS } from '@townpick/rules';
import { optional, text } from '../../utils/readers';
import { CategoryField, CityField, DocumentsField, GalleryField, PictureField, TextField } from '../forms';
import { PositionField } from './PositionField';

export const BusinessFields = ({ form }) => (
    <>
        <TextField
            form={form}
            name="name"
            label="Business name"
            read={text(LIMITS.name, 'Enter the name of your business.')}
        />
        <CategoryField form={form} />
        <TextField
            form={form}
            name="description"
            label="Description"
            note="Optional"
            read={text(LIMITS.description)}
            multiline
        />
        <CityField form={form} />
        <TextField
            form={form}
            name="address"
            label="Street address"
            kind="address"
            read={text(LIMITS.address)}
        />
        <PositionField form={form} />
        <TextField
            form={form}
            name="phone"
            label="Business phone"
            hint="We call it to check that it is yours."
            kind="phone"
            read={optional(readPhone)}
        />
        <TextField
            form={form}
            name="email"
            label="Business e-mail"
            note="Optional"
            kind="email"
            read={optional(readEmail)}
        />
    </>
);

export const ProofFields = ({ form }) => (
    <>
        <TextField form={form} name="legalName" label="Legal name" read={text(LIMITS.title)} />
        <TextField
            form={form}
            name="registrationNumber"
            label="Registration number"
            kind="exact"
            read={text(LIMITS.registrationNumber)}
        />
        <DocumentsField
            form={form}
            name="documents"
            label="Documents"
            hint="A registration certificate or a licence. Only you and our admins can see them."
        />
    </>
);

export const PictureFields = ({ form }) => (
    <>
        <PictureField form={form} name="logoUrl" label="Logo" />
        <PictureField form={form} name="coverUrl" label="Cover" wide />
        <GalleryField form={form} name="media" label="Photos and videos" />
    </>
);

export const LinkFields = ({ form }) => (
    <>
        <TextField
            form={form}
            name="website"
            label="Website"
            kind="link"
            placeholder="example.com"
            read={optional(readWebsite)}
        />
        {Object.entries(SOCIAL_NETWORKS).map(([network, { name }]) => (
            <TextField
                key={network}
                form={form}
                name={network}
                label={name}
                kind="link"
                placeholder="@name or a link"
                read={optional((typed) => readSocialLink(typed, network))}
            />
        ))}
    </>
);
