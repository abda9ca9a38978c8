import { SimpleGrid } from '@mantine/core';
import { ArrowRight, LayoutTemplate, Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { DialogButton, EmptyState } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useTemplates } from '@/hooks/templates/useTemplates';

import { TemplateCard } from './TemplateCard';
import { TemplateDialog } from './TemplateDialogs';

export function TemplatesPage(): ReactNode {
  const { isAdmin } = useSession();
  const templates = useTemplates();

  const actions = (
    <>
      <DialogButton dialog={(close) => <TemplateDialog onClose={close} />} icon={Plus}>
        Add template
      </DialogButton>
      {Boolean(templates.data?.length) && (
        <LinkButton rightSection={<ArrowRight />} to="/patterns" variant="default">
          Next: patterns
        </LinkButton>
      )}
    </>
  );

  return (
    <Page
      actions={isAdmin && actions}
      description="Your staffing rules: the hours of each kind of shift, its spots, and who may take them."
      title="Shift templates"
    >
      <QueryView
        empty={
          <EmptyState
            description="Each kind of shift needs one, such as a 24-hour engine or a night ambulance. Any station can use it."
            icon={LayoutTemplate}
            title="No templates yet"
          />
        }
        query={templates}
      >
        {(list) => (
          <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }}>
            {list.map((template) => (
              <TemplateCard key={template.id} template={template} />
            ))}
          </SimpleGrid>
        )}
      </QueryView>
    </Page>
  );
}
