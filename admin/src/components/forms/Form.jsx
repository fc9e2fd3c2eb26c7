import { FormProvider } from 'react-hook-form';

export default function Form({ form, ...props }) {
  return (
    <FormProvider {...form}>
      <form noValidate className="space-y-4" {...props} />
    </FormProvider>
  );
}
