import { ArrowUpIcon, CloudIcon, PlusIcon, TrashIcon } from '@heroicons/react/24/outline';
import { useState, type ReactElement } from 'react';
import { MAX_LINK_TITLE_LENGTH, MAX_URL_LENGTH } from '@protocol/limits';
import type { LinkInput } from '../../client/contentWriter';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { useAction, useHub, useHubState } from '../hooks';

export function LinksPanel(): ReactElement {
  const { teacher } = useHub();
  const { links } = useHubState();
  const [title, setTitle] = useState('');
  const [url, setUrl] = useState('');
  const [isPublishing, runPublish] = useAction('連結沒有更新，請再試一次。');

  function publishLinks(nextLinks: LinkInput[]): void {
    runPublish(() => teacher.publishLinks(nextLinks));
  }

  function moveLinkUp(link: LinkInput, index: number): void {
    const otherLinks: LinkInput[] = links.toSpliced(index, 1);
    publishLinks(otherLinks.toSpliced(index - 1, 0, link));
  }

  async function addLink(): Promise<void> {
    await teacher.publishLinks([...links, { title: title.trim(), url }]);
    setTitle('');
    setUrl('');
  }

  return (
    <Panel title="雲端連結">
      {links.length > 0 ? (
        <ol className="list scrollable">
          {links.map((link, index) => (
            <li key={link.id} className="row" aria-label={link.title}>
              <div className="grow">
                <strong>{link.title}</strong>
                <p className="secondary truncated">{link.url}</p>
              </div>
              {index > 0 && (
                <IconButton
                  icon={ArrowUpIcon}
                  label={`上移${link.title}`}
                  disabled={isPublishing}
                  onClick={() => moveLinkUp(link, index)}
                />
              )}
              <IconButton
                icon={TrashIcon}
                label={`刪除${link.title}`}
                disabled={isPublishing}
                onClick={() => publishLinks(links.toSpliced(index, 1))}
              />
            </li>
          ))}
        </ol>
      ) : (
        <Notice icon={CloudIcon} title="還沒有分享連結" description="學生只能開啟 https 的網址。" />
      )}
      <form
        className="link-form"
        onSubmit={(event) => {
          event.preventDefault();
          runPublish(addLink);
        }}
      >
        <input
          className="field"
          aria-label="連結標題"
          placeholder="標題"
          required
          pattern=".*\S.*"
          maxLength={MAX_LINK_TITLE_LENGTH}
          readOnly={isPublishing}
          value={title}
          onChange={(event) => setTitle(event.target.value)}
        />
        <input
          className="field"
          type="url"
          aria-label="連結網址"
          placeholder="https://"
          required
          maxLength={MAX_URL_LENGTH}
          readOnly={isPublishing}
          value={url}
          onChange={(event) => setUrl(event.target.value)}
        />
        <button className="button tinted" disabled={isPublishing}>
          <PlusIcon />
          新增連結
        </button>
      </form>
    </Panel>
  );
}
