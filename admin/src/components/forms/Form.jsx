import { FormProvider } from 'react-hook-form';

export default function Form({ form, className = 'space-y-4', ...props }) {
  return (
    <FormProvider {...form}>
      <form noValidate className={className} {...props} />
    </FormProvider>
  );
}
