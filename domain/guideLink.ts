interface GuideLink {
  scheme: 'guide' | 'cultivar';
  targetId: string;
}

/** Parses `guide:<article id>` or `cultivar:<cultivar id>`. Throws for any other `href`. */
export function parseGuideLink(href: string): GuideLink {
  const [scheme, targetId] = href.split(':');
  if ((scheme === 'guide' || scheme === 'cultivar') && targetId) {
    return { scheme, targetId };
  }
  throw new Error(`href "${href}" is neither guide:<id> nor cultivar:<id>`);
}
