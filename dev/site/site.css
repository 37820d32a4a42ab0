body {
  margin: 0;
  background: #fffef9;
  color: #26302a;
  font:
    18px/1.6 Georgia,
    serif;
}
header {
  padding: 20px;
  border-bottom: 3px double #26302a;
  text-align: center;
}
header a {
  font-size: 24px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
a {
  color: inherit;
  text-decoration: none;
}
main {
  max-width: 680px;
  margin: auto;
  padding: 12px 20px 48px;
}
h1 {
  margin-bottom: 0;
  font-size: 38px;
  line-height: 1.15;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
}
li {
  margin: 6px 0;
}
footer {
  padding: 24px;
  background: #26302a;
  color: #fffef9;
  font-size: 15px;
  text-align: center;
}
.intro {
  color: #56625a;
  font-style: italic;
}
.teaser {
  display: block;
  margin-top: 32px;
}
.teaser h2,
.teaser p {
  margin: 8px 0 0;
}
.recipe-card {
  margin-top: 28px;
  padding: 8px 24px;
  border-top: 4px solid #3d6b4f;
  background: #f1f4ec;
}
.recipe-card h3 {
  color: #3d6b4f;
  font-size: 18px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 16px;
  font:
    600 15px/2 system-ui,
    sans-serif;
}
